import { RoadlarkError } from '@roadlark/protocol';
import * as tasks from './changes/analyzeResponse.js';

/** An error loses its `code` between threads, so the code travels as a result. */
export default function runTask({ taskName, input }) {
  try {
    return { result: tasks[taskName](input) };
  } catch (error) {
    if (error instanceof RoadlarkError) return { failure: { code: error.code, message: error.message } };
    throw error;
  }
}
