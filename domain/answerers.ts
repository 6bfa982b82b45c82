// ─── Domain: who answers a line today ────────────────────────────────────────

import type { Collection } from './collection';
import { queuesOf, receptionistsOf, type Destination } from './model/callHandling';
import { extensionsOf } from './model/extension';
import { rotasOf } from './model/rota';
import { voicemailBoxesOf } from './model/voicemail';

export type FindRow = <Row>(collection: Collection<Row>, id: string) => Promise<Row | undefined>;

/** Gives extensions' ids. A menu is answered by everybody whom its keys and fallbacks lead to. */
export async function answerersOf(
  find: FindRow,
  companyId: string,
  ...lines: Destination[]
): Promise<string[]> {
  const menusSeen = new Set<string>();

  async function behindMenu(id: string): Promise<string[]> {
    if (menusSeen.has(id)) return [];
    menusSeen.add(id);
    const menu = await find(receptionistsOf(companyId), id);
    const places = menu ? [...menu.menu, menu.whenNoChoice, menu.whenClosed] : [];
    return behindAll(places.flatMap((place) => place ?? []));
  }

  /** One that nobody holds is answered by whoever hears its voicemail. */
  async function behindExtension(id: string): Promise<string[]> {
    const extension = await find(extensionsOf(companyId), id);
    if (!extension) return [];
    if (extension.userId) return [id];
    return behind({ kind: 'voicemailBox', target: extension.voicemailBoxId });
  }

  async function behind({ kind, target }: Destination): Promise<string[]> {
    switch (kind) {
      case 'extension':
        return behindExtension(target);
      case 'receptionist':
        return behindMenu(target);
      case 'queue':
        return (await find(queuesOf(companyId), target))?.memberExtensionIds ?? [];
      case 'rota':
        return (await find(rotasOf(companyId), target))?.memberExtensionIds ?? [];
      case 'number':
      case 'directory':
        return [];
      case 'voicemailBox':
        return (await find(voicemailBoxesOf(companyId), target))?.memberExtensionIds ?? [];
    }
  }

  async function behindAll(places: Destination[]): Promise<string[]> {
    return (await Promise.all(places.map(behind))).flat();
  }

  return [...new Set(await behindAll(lines))].sort();
}
