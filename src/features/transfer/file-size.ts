import { MEGABYTE } from '@/constants/limits';
import { RuleViolationError } from '@/lacrosse/rule-violation';

export function assertFileSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes)
    throw new RuleViolationError('fileTooLarge', { limit: maxBytes / MEGABYTE });
}
