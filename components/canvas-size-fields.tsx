import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { formatInteger } from "@/engine/format-count";
import { MAX_CANVAS_SIDE_PX } from "@/engine/limits";

import { TextField } from "./text-field";

const MAX_DPI = 2400;
const SIZE_FIELDS = [
  { key: "width", label: "Width", unit: "px" },
  { key: "height", label: "Height", unit: "px" },
  { key: "dpi", label: "Resolution", unit: "DPI" },
] as const;

function createIntegerField(maxValue: number): z.ZodType<number, string> {
  const message = `Use 1 to ${formatInteger(maxValue)}`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(1, message).max(maxValue, message));
}

export const canvasFormSchema = z.object({
  width: createIntegerField(MAX_CANVAS_SIDE_PX),
  height: createIntegerField(MAX_CANVAS_SIDE_PX),
  dpi: createIntegerField(MAX_DPI),
});

type CanvasForm = z.input<typeof canvasFormSchema>;

export function createCanvasForm({
  width,
  height,
  dpi,
}: z.output<typeof canvasFormSchema>): CanvasForm {
  return { width: String(width), height: String(height), dpi: String(Math.round(dpi)) };
}

interface CanvasSizeFieldsProps {
  readonly form: CanvasForm;
  readonly onChange: (form: CanvasForm) => void;
}

export function CanvasSizeFields({ form, onChange }: CanvasSizeFieldsProps): ReactElement {
  const { error } = canvasFormSchema.safeParse(form);
  return (
    <View style={styles.fields}>
      {SIZE_FIELDS.map(({ key, label, unit }) => (
        <TextField
          key={key}
          label={label}
          unit={unit}
          value={form[key]}
          errorMessage={error?.issues.find(({ path }) => path[0] === key)?.message}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={(text) => onChange({ ...form, [key]: text })}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: 8 },
  field: { flex: 1 },
});
