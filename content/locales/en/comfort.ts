export const comfortEn = {};
