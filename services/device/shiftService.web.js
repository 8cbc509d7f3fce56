// A page cannot keep itself running.
export const runShiftService = async () => {};

export const stopShiftService = async () => {};
