import { describeError } from "@/features/gallery/services/gallery-text";
import { useShowNotice } from "@/store/notice-store";

/** Returns a function that starts a library command and shows its failure in the user's words. */
export function useRunCommand(): (command: () => Promise<unknown>) => void {
  const showNotice = useShowNotice();
  return (command) => {
    command().catch((error: unknown) => showNotice({ ...describeError(error), isError: true }));
  };
}
