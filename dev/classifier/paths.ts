import path from 'node:path';

export const TRAINING_LINES_DIRECTORY = path.join(__dirname, 'trainingLines');
export const SCRIPTS_DIRECTORY = path.join(__dirname, '../../mobile/assets/content/scripts');
export const WEIGHTS_PATH = path.join(__dirname, '../../mobile/features/conversation/classifier/weights.json');
