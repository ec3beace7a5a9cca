/** 72 is 1:12, whether seconds as minutes or minutes as hours. */
export const clockText = (sixtieths: number) =>
  `${Math.floor(sixtieths / 60)}:${String(sixtieths % 60).padStart(2, '0')}`;
