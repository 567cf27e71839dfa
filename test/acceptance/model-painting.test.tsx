import { act, screen } from "@testing-library/react-native";
import { GLView } from "expo-gl";

import { readSavedDrawing } from "@/test/support/editor-screen";
import { advanceTime, launchApp, pressControl } from "@/test/support/launch-app";

async function launchIntoSphere() {
  const services = await launchApp();
  await pressControl("New Drawing");
  await pressControl("Paint a sphere");
  await screen.findByLabelText("Orbit");
  await advanceTime(200);
  return services;
}

test("a marker around the model selects its light", async () => {
  await launchIntoSphere();
  await pressControl("Key light");

  await pressControl("Fill light");

  expect(screen.getByText("Remove Fill Light")).toBeOnTheScreen();
});

test("check 10: a fifth light is refused with a message", async () => {
  const services = await launchIntoSphere();
  await pressControl("Key light");
  await pressControl("Add light");
  await pressControl("Add light");

  await pressControl("Add light");

  expect(screen.getByText("Up to four lights.")).toBeOnTheScreen();
  expect((await readSavedDrawing(services, "Sphere.filbert")).model.lights).toHaveLength(4);
});

test("the model gets a new GL view when the app returns from the background", async () => {
  const services = await launchIntoSphere();
  const previousView = screen.UNSAFE_getByType(GLView).instance;

  act(() => services.lifecycle.setState("background"));
  await act(async () => services.lifecycle.setState("active"));

  expect(screen.UNSAFE_getByType(GLView).instance === previousView).toBe(false);
});

test("a model offers no action that resizes its texture", async () => {
  await launchIntoSphere();

  await pressControl("Actions");

  expect(screen.queryByLabelText(/^(Pages|Resize Canvas)$/)).toBeNull();
});
