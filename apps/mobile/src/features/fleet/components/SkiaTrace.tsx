export { Trace as SkiaTrace } from './Trace';
