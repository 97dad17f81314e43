import { build } from '../demo/command.ts';

export default (): Promise<void> => build('server');
