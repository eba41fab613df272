export const emergencyEn = {};
