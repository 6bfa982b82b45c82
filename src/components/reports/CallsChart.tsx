// ─── Reports: a bar chart of calls, which can also be read as a list ─────────

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import type { Counts } from '#domain/model/report';
import { COUNTER_NAMES } from '#domain/reports/tags';
import { CORNER, SPACE } from '../../theme/metrics';
import { FILLS } from '../../theme/palettes';
import { textScale } from '../../theme/textScale';
import { MOST_SCALE, TEXT_STYLES } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { GlyphButton } from '../ui/GlyphButton';
import { LinkRow } from '../ui/LinkRow';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

type Series = 'answered' | 'missed';

interface Bar {
  name: string;
  /** Short enough for the axis. */
  label: string;
  counts: Counts;
  open(): void;
}

interface PlotProps {
  title: string;
  series: Series[];
  bars: Bar[];
}

const PLOT_HEIGHT = 190;

function useSeriesColours(): Record<Series, string> {
  return { answered: FILLS.brand[0], missed: usePalette().danger };
}

function countsText({ counts }: Bar, series: Series[]): string {
  return series.map((key) => `${(counts[key] ?? 0).toLocaleString()} ${key}`).join(', ');
}

function summaryOf({ title, series, bars }: PlotProps): string {
  const heightOf = ({ counts }: Bar): number =>
    series.reduce((height, key) => height + (counts[key] ?? 0), 0);
  const [tallest] = [...bars].sort((one, other) => heightOf(other) - heightOf(one));
  return tallest ? `${title}. Most: ${tallest.name}, ${countsText(tallest, series)}.` : title;
}

function Plot(plot: PlotProps): ReactNode {
  const { series, bars } = plot;
  const { quiet, hairline } = usePalette();
  const colours = useSeriesColours();
  const [width, setWidth] = useState(0);
  const { fontFamily, fontSize } = TEXT_STYLES.caption;
  const axisLabelSize = fontSize * Math.min(textScale(), MOST_SCALE.frame);

  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          accessibilityLabel={summaryOf(plot)}
          data={bars.map(({ name, counts: { answered = 0, missed = 0 } }) => ({
            name,
            answered,
            missed,
          }))}
          xKey="name"
          series={series.map((yKey) => ({ yKey, color: colours[yKey] }))}
          mode="stacked"
          width={width}
          height={PLOT_HEIGHT}
          barRadius={2}
          legend={false}
          tooltip={false}
          formatXLabel={(name) => bars.find((bar) => bar.name === name)?.label ?? ''}
          formatYLabel={(calls) => (Number.isInteger(calls) ? calls.toLocaleString() : '')}
          interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => bars[dataIndex]?.open() }}
          theme={{
            background: 'transparent',
            plotBackground: 'transparent',
            grid: hairline,
            axis: hairline,
            text: quiet,
            mutedText: quiet,
            typography: { fontFamily, axisLabelSize },
          }}
        />
      )}
    </View>
  );
}

function Legend({ series }: Pick<PlotProps, 'series'>): ReactNode {
  const colours = useSeriesColours();
  return (
    <Stack across gap="md" style={styles.legend}>
      {series.map((key) => (
        <Stack key={key} across gap="xs">
          <View style={[styles.swatch, { backgroundColor: colours[key] }]} />
          <Words kind="caption">{COUNTER_NAMES[key]}</Words>
        </Stack>
      ))}
    </Stack>
  );
}

/** Bars are too narrow for a screen reader or an unsteady thumb, so the list offers the same taps. */
export function CallsChart({ children, ...plot }: PlotProps & { children?: ReactNode }): ReactNode {
  const { title, series, bars } = plot;
  const [isList, setIsList] = useState(false);
  return (
    <Pane style={styles.pane}>
      <Stack across>
        <Stack grow>
          <Words kind="strong" role="heading" aria-level={2}>
            {title}
          </Words>
        </Stack>
        <GlyphButton
          icon={isList ? 'bar-chart-outline' : 'list-outline'}
          label={`Show ${title.toLowerCase()} as a ${isList ? 'chart' : 'list'}`}
          onPress={() => setIsList(!isList)}
        />
      </Stack>
      {children}
      {isList ? (
        bars.map((bar) => (
          <LinkRow
            key={bar.name}
            title={bar.name}
            detail={countsText(bar, series)}
            onPress={bar.open}
          />
        ))
      ) : (
        <>
          <Plot {...plot} />
          {series.length > 1 && <Legend series={series} />}
        </>
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACE.sm, paddingTop: SPACE.xs },
  plot: { height: PLOT_HEIGHT, overflow: 'hidden' },
  legend: { flexWrap: 'wrap', justifyContent: 'center' },
  swatch: { width: SPACE.row, height: SPACE.row, borderRadius: CORNER.round },
});
