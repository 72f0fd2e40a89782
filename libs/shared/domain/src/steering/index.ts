export * from './best-layer';
export * from './landing';
export * from './layer';
export * from './layer-calculator';
export { getLayerAltitudeFt, getLayerStepFt } from './layer-grid';
export * from './steering-limits';
export * from './target-guidance';
