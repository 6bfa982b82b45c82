// ─── Rules: how much a list may hold ─────────────────────────────────────────

// Joining fails on an item that is a map, so nothing can hide inside one.
function listFits(items, mostItems, mostCharacters) {
  return items.size() <= mostItems && items.join('').size() <= mostCharacters;
}

// Rules have no loops, so maps are measured ten at a time. They also stop after 1,000 expressions,
// of which a message with every mention and file that it may have takes most.
function tenMapsFit(maps, mostCharacters) {
  return maps[0].keys().concat(maps[0].values())
    .concat(maps[1].keys()).concat(maps[1].values())
    .concat(maps[2].keys()).concat(maps[2].values())
    .concat(maps[3].keys()).concat(maps[3].values())
    .concat(maps[4].keys()).concat(maps[4].values())
    .concat(maps[5].keys()).concat(maps[5].values())
    .concat(maps[6].keys()).concat(maps[6].values())
    .concat(maps[7].keys()).concat(maps[7].values())
    .concat(maps[8].keys()).concat(maps[8].values())
    .concat(maps[9].keys()).concat(maps[9].values())
    .join('').size() <= mostCharacters;
}

// Fills up a list's last ten.
function padded(maps) {
  return maps.concat([{}, {}, {}, {}, {}, {}, {}, {}, {}, {}]);
}
