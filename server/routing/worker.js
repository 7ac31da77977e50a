import { workerData } from 'piscina';
import { LIMITS } from '../common/limits.js';
import { createDrawing } from './drawing.js';
import { createRouter } from './router.js';

const router = createRouter(workerData.ways);
const drawing = createDrawing(workerData.ways);

export const findLine = ({ from, to }) => router(from, to);
export const streetsIn = (box) => drawing(box, LIMITS.streetPoints);
