/** Keys come and go between versions of Procreate, so most fields have a default. */
import { z } from "zod";

export const flagSchema = z.coerce.boolean().catch(false);

export const nameSchema = z.string().min(1).nullable().catch(null);

/** A CGSize or CGPoint, archived as "{1, 2}". */
export const pairSchema = z
  .string()
  .transform((text) => text.replace(/[{}]/g, "").split(",").map(Number))
  .pipe(z.tuple([z.number(), z.number()]));
