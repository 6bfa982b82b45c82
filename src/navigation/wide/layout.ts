// ─── Wide layout: its parts, which come with the route table ─────────────────

export { besideItsList } from './besideItsList';
export { RestingPane } from './RestingPane';
export { listsOf } from './sections';
export { SideRail } from './SideRail';
