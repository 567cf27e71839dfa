// Metro resolves an imported asset to an opaque module id.

declare module "*.ttf" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.png" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.webp" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.wasm" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.filbert" {
  const moduleId: number;
  export default moduleId;
}
