import { createDiagnostics, type DiagnosticEvent, type Diagnostics } from "@/services/diagnostics";

export interface FakeDiagnostics extends Diagnostics {
  readonly events: readonly DiagnosticEvent[];
}

export function createFakeDiagnostics(): FakeDiagnostics {
  const events: DiagnosticEvent[] = [];
  return { ...createDiagnostics((event) => events.push(event)), events };
}
