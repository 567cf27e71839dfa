import { hashToFraction } from "@/engine/brush/random";

// Each stroke takes its seed from `Math.random`, so a fixed sequence makes its pixels repeatable.
let callCount = 0;
Math.random = () => hashToFraction(1, callCount++);
