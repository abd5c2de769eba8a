const TABLET_FROM_DP = 600;

export function isPhoneScreen({ width, height }: { width: number; height: number }): boolean {
  return Math.min(width, height) < TABLET_FROM_DP;
}
