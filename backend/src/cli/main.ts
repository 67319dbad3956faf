import { readSettings } from '../settings';
import { serve } from './serve';

await serve(readSettings(process.env));
