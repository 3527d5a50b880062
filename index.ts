import { deviceServices } from '@/device';
import { registerApp } from '@/register-app';

registerApp(deviceServices);
