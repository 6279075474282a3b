export { absentDuring, engagementsDuring } from './engagements';
export * from './groups';
export * from './seatClashes';
export * from './suggestSlots';
