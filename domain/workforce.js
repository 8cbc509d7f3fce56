export const CREW_STATES = ['working', 'blocked', 'idle', 'off'];
