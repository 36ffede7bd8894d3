// `--import tsx` does nothing in a worker thread, so workers that run from source import this.
import { register } from 'tsx/esm/api';

register();
