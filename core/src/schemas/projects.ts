import type { InferType } from 'yup';

import { LIMITS } from '../limits';
import { PLATFORMS } from '../model';
import { choice, flag, id, line, name, record } from './fields';

const device = { deviceId: id(), platform: choice(PLATFORMS) };

export const idSchema = record({ id: id() });

export const projectSchema = record({
  name: line(LIMITS.projectName.max, LIMITS.projectName.min),
  firstName: name(LIMITS.firstName),
});
export type ProjectInput = InferType<typeof projectSchema>;

export const newProjectSchema = projectSchema.shape(device);
export type NewProject = InferType<typeof newProjectSchema>;

export const joinSchema = record({ code: line(64), ...device });
export type JoinRequest = InferType<typeof joinSchema>;

export const deviceSettingsSchema = record({ notificationsOn: flag() });
export type DeviceSettings = InferType<typeof deviceSettingsSchema>;
