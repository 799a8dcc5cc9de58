import 'tsx/cjs';
import { createAppConfig } from '@halfsies/mobile/app.config';

export default createAppConfig('../../apps/mobile/assets');
