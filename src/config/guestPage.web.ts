// ─── Config: whether this tab is a guest’s page ──────────────────────────────

import { GUEST_PATH } from '#domain/meetings/guestLink';

export const IS_GUEST_PAGE: boolean = [GUEST_PATH, `${GUEST_PATH}/`].includes(location.pathname);
