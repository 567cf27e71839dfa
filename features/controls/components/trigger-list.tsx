import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { ListSection } from "@/components/list-section";
import { useServices } from "@/context/services-context";
import {
  assignTrigger,
  listTriggerLabels,
  subscribeToTriggers,
} from "@/features/controls/services/triggers";
import {
  type TriggerMapName,
  useBindings,
  useBindingsStore,
} from "@/features/controls/store/bindings-store";
import type { EditorAction } from "@/store/editor-store";

import { TriggerRow } from "./trigger-row";

const SECTIONS: readonly EditorAction["section"][] = ["Tools", "Canvas", "Editing", "Studios"];
const CAPTURE_PROMPTS = { shortcuts: "Press a key…", controllerMap: "Press a button…" };

interface Conflict {
  readonly trigger: string;
  readonly action: EditorAction;
  readonly currentOwner: EditorAction;
}

interface TriggerListProps {
  readonly actions: readonly EditorAction[];
  readonly mapName: TriggerMapName;
}

/** Lists every action with its key or button, and captures new ones. */
export function TriggerList({ actions, mapName }: TriggerListProps): ReactElement {
  const { hardwareInput } = useServices();
  const bindingsStore = useBindingsStore();
  const triggerMap = useBindings((state) => state[mapName]);
  const [capturingAction, setCapturingAction] = useState<EditorAction | null>(null);
  const [conflict, setConflict] = useState<Conflict | null>(null);

  function saveTrigger(action: EditorAction, trigger: string | null): void {
    bindingsStore.setState({ [mapName]: assignTrigger(triggerMap, action.id, trigger) });
    setCapturingAction(null);
    setConflict(null);
  }

  const handleTrigger = useEffectEvent((action: EditorAction, trigger: string) => {
    const currentOwner = actions.find(
      (other) => other !== action && triggerMap[other.id] === trigger,
    );
    if (!currentOwner) return saveTrigger(action, trigger);
    setCapturingAction(null);
    setConflict({ trigger, action, currentOwner });
  });

  useEffect(() => {
    if (!capturingAction) return;
    return subscribeToTriggers(hardwareInput, mapName, (trigger) =>
      handleTrigger(capturingAction, trigger),
    );
  }, [hardwareInput, mapName, capturingAction]);

  function renderSection(section: EditorAction["section"]): ReactElement | null {
    const sectionActions = actions.filter((action) => action.section === section);
    if (sectionActions.length === 0) return null;
    return (
      <ListSection key={section} title={section}>
        {sectionActions.map((action) => (
          <TriggerRow
            key={action.id}
            action={action}
            trigger={triggerMap[action.id]}
            capturePrompt={action === capturingAction ? CAPTURE_PROMPTS[mapName] : null}
            onToggleCapture={() => setCapturingAction(action === capturingAction ? null : action)}
            onClear={() => saveTrigger(action, null)}
          />
        ))}
      </ListSection>
    );
  }

  return (
    <>
      {SECTIONS.map(renderSection)}
      {conflict && (
        <ConfirmDialog
          title={`${listTriggerLabels(conflict.trigger).join(" ")} is already in use`}
          message={`It belongs to ${conflict.currentOwner.label}. Use it for ${conflict.action.label} instead?`}
          confirmLabel="Reassign"
          onConfirm={() => saveTrigger(conflict.action, conflict.trigger)}
          onCancel={() => setConflict(null)}
        />
      )}
    </>
  );
}
