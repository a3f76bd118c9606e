import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.output');
export const WEB_EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'web');
export const PYTHON_PATH = path.join(REPOSITORY_DIRECTORY, 'server/.venv/bin/python');
