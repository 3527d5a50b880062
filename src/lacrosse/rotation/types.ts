import type { Role } from '../formats';

export interface RotationPlayer {
  id: string;
  /** The roles that the player may play, first position first. */
  roles: Role[];
  /** The player is present for the shifts in [`from`, `until`). */
  from: number;
  until: number;
  /** Time played and time present before `from`, in shifts. May be fractional. */
  playedBefore?: number;
  presentBefore?: number;
  /** True if the player was on the bench immediately before `from`. */
  satBefore?: boolean;
  /** Among equally fair plans, a higher debt gets the extra shift. Any unit. */
  seasonDebt?: number;
  /** Overall rating, 1–99. */
  strength?: number;
}

export interface RotationPin {
  player: string;
  shift: number;
  role: Role;
}

export interface RotationRequest {
  shifts: number;
  slots: Record<Role, number>;
  players: RotationPlayer[];
  /** A pin is ignored if its player is absent or already pinned, or if its role is full. */
  pins: RotationPin[];
  /** Roles that a player must not take in a shift. Excluding every role keeps them on the bench. */
  exclusions?: RotationPin[];
}

export type Shift = Record<Role, string[]>;
