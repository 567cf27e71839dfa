import type { ReactElement } from "react";

import { SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { convertToMeshBrush, isWetBrush } from "@/engine/brush/brush";

import { type BrushDraftProps, SettingGroup, SettingSliders } from "./setting-controls";

const INITIAL_MIXING = 0.5;

export function WetnessSettings(draft: BrushDraftProps): ReactElement {
  const { brush, onChange } = draft;

  function setWet(isWet: boolean): void {
    onChange(
      isWet ? { ...convertToMeshBrush(brush), mixing: INITIAL_MIXING } : { ...brush, mixing: 0 },
    );
  }

  return (
    <>
      <SettingGroup>
        <ListSection variant="outlined">
          <SwitchRow
            label="Wet paint"
            description="Picks up and mixes the colors it crosses."
            value={isWetBrush(brush)}
            onChange={setWet}
          />
          {isWetBrush(brush) && (
            <SwitchRow
              label="Pick up from layers below"
              value={brush.sampleBelow}
              onChange={(sampleBelow) => onChange({ ...brush, sampleBelow })}
            />
          )}
        </ListSection>
      </SettingGroup>
      {isWetBrush(brush) && (
        <SettingSliders {...draft} settings={["wetness", "mixing", "paintLoad"]} />
      )}
      {isWetBrush(brush) && brush.tipImage && <SettingSliders {...draft} settings={["relief"]} />}
    </>
  );
}
