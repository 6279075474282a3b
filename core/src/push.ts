import type { DevicePlatform, Notice, NotificationType } from './model';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** What a tapped notification leads to. */
export type PushTarget = Pick<Notice, 'projectId' | 'type' | 'refId'>;

/** How notifications reach a person. The server only sends; the app uses all of it. */
export interface PushGateway {
  /** Readies this device, asking for the system's permission when it has not been asked yet. */
  register(deviceId: string, platform: DevicePlatform): Promise<void>;
  /** The system's present answer, without asking. */
  permission(): Promise<PushPermission>;
  /** `notice` names the project, since a member's id is unique only within one. */
  send(memberId: string, type: NotificationType, refId: string, notice: Notice): Promise<void>;
  /** Returns the function that stops listening. */
  onOpen(handler: (target: PushTarget) => void): () => void;
}
