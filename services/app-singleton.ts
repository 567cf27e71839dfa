import type { Services } from "./services";

/** Returns a getter that lazily creates one instance per `Services` object, that is, per launch. */
export function defineAppSingleton<Instance>(
  createInstance: (services: Services) => Instance,
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>();

  return (services) => {
    const instance = instances.get(services) ?? createInstance(services);
    instances.set(services, instance);
    return instance;
  };
}
