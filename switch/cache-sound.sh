#!/bin/sh
# ─── Switch: downloads one sound into the cache, and keeps the cache small ───

# Run by dialplan/sounds.conf. The second argument is a curl configuration that holds the URL.
set -eu
cache=$1
url_file=$2
name=$3

DOWNLOAD_SECONDS=60
UNUSED_DAYS=7
CACHE_KILOBYTES=1000000

trap 'rm -f "$url_file"' EXIT
mkdir -p "$cache"
cd "$cache"

# However many callers want a sound, one downloads it, and the others wait briefly for that one.
download() {
  exec 8>>"$name.part"
  flock --wait 3 8
  [ -e "$name.wav" ] && return
  curl --fail --silent --max-time "$DOWNLOAD_SECONDS" --config "$url_file" --output "$name.part"
  mv "$name.part" "$name.wav"
}

# Removes what has not been played lately, and then the least recently played past the size limit.
prune() {
  find . \( -name '*.wav' -o -name '*.part' \) -atime "+$UNUSED_DAYS" -mtime "+$UNUSED_DAYS" -delete
  find . -name '*.wav' -printf '%A@ %k %p\n' | sort -rn |
    awk -v limit="$CACHE_KILOBYTES" '(total += $2) > limit { print $3 }' | xargs -r rm -f
}

# musiconhold.conf includes this list: a class for each cached track.
list_music() {
  for track in music-*.wav; do
    [ -e "$track" ] || continue
    class=${track%.wav}
    printf '[%s]\nmode = playlist\nentry = %s/%s\n' "$class" "$cache" "$class"
  done >music.new
  mv music.new music.conf
}

download
exec 9>>tidy.lock
flock 9
prune
list_music
