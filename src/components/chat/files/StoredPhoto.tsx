// ─── Component: a photo at full size, which offers a retry ───────────────────

import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { useMediaUrl } from '../../../hooks/media/useMediaUrl';
import { STORE_PATIENCE_MS } from '../../../services/media/mediaStore';
import { failureMessage } from '../../../utils/failure';
import { Pending } from '../../list/Pending';

const MOST_ZOOM = 4;

export function StoredPhoto({ mediaKey, name }: { mediaKey: string; name: string }): ReactNode {
  const { url, failure, retry } = useMediaUrl(mediaKey);
  const [stage, setStage] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [tries, setTries] = useState(0);

  // A photo that is only slow goes on loading behind the offer, and then replaces it.
  useEffect(() => {
    if (stage !== 'loading') return undefined;
    const timer = setTimeout(() => setStage('failed'), STORE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [stage, tries]);

  // In a browser, an Image loads afresh whenever one of these changes.
  const onLoad = useCallback(() => setStage('shown'), []);
  const onError = useCallback(() => setStage('failed'), []);

  function tryAgain(): void {
    setStage('loading');
    setTries(tries + 1);
    retry();
  }

  return (
    <View style={styles.fill}>
      {url && (
        <ScrollView maximumZoomScale={MOST_ZOOM} contentContainerStyle={styles.fill}>
          <Image
            key={tries}
            source={{ uri: url }}
            aria-label={name}
            resizeMode="contain"
            onLoad={onLoad}
            onError={onError}
            style={styles.fill}
          />
        </ScrollView>
      )}
      {stage !== 'shown' && (
        <View style={StyleSheet.absoluteFill}>
          <Pending
            status={{ loading: stage === 'loading' && !failure, failure: undefined, retry }}
            empty={{
              icon: 'alert-circle-outline',
              title: 'Couldn’t open this',
              hint: failure ? failureMessage(failure) : 'The photo didn’t load.',
              action: { label: 'Try again', run: tryAgain },
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
