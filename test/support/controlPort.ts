// ─── Test support: raw requests to the lane’s switch ─────────────────────────

import { localUrl } from '#dev/addresses';
import { ami as amiAt } from '#functions/src/switch/ami';
import { ari as ariAt } from '#functions/src/switch/ari';

export const ami = amiAt.bind(null, localUrl('switchHttp'));
export const ari = ariAt.bind(null, localUrl('switchHttp'));
