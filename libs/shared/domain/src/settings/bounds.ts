import { z } from 'zod';

export const MAX_BOUND_FT = 20_000;

export const boundSchema = z.int().min(0).max(MAX_BOUND_FT);

export interface Bounds {
  lowerFt: number;
  upperFt: number;
}

export function areBoundsValid({ lowerFt, upperFt }: Bounds): boolean {
  return (
    boundSchema.safeParse(lowerFt).success &&
    boundSchema.safeParse(upperFt).success &&
    lowerFt < upperFt
  );
}

export function isWithinBounds(altitudeFt: number, bounds: Bounds): boolean {
  return altitudeFt >= bounds.lowerFt && altitudeFt <= bounds.upperFt;
}
