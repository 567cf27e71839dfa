import { createDiagnostics, type DiagnosticEvent, type Diagnostics } from "@/services/diagnostics";

const REQUEST_TIMEOUT_MS = 5000;

/** Sends nothing if the build has no `endpointUrl`. */
export function createDeviceDiagnostics(endpointUrl: string | undefined): Diagnostics {
  return createDiagnostics((event) => {
    // A failed or slow request is dropped, without a retry.
    if (endpointUrl) postEvent(endpointUrl, event).catch(() => undefined);
  });
}

async function postEvent(endpointUrl: string, event: DiagnosticEvent): Promise<void> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    await fetch(endpointUrl, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(event),
      credentials: "omit",
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timeoutId);
  }
}
