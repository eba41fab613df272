import { TNodeChildrenRenderer } from '@native-html/render';
import type {
  CustomRendererProps,
  CustomTagRendererRecord,
  TBlock,
} from '@native-html/render';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useWindow } from '@/contexts/WindowContext';

export const ARTICLE_LINE_HEIGHT = 28;

type BlockProps = CustomRendererProps<TBlock>;

function Body({ tnode }: BlockProps): ReactElement {
  return (
    <View style={styles.blocks}>
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}

function List({ tnode }: BlockProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}

/** The marker is as high as one line of text, at any font scale. */
function ListItem({ tnode, renderIndex }: BlockProps): ReactElement {
  const { colors } = useAppTheme();
  const size = ARTICLE_LINE_HEIGHT * useWindow().fontScale;
  const isOrdered = tnode.parent?.tagName === 'ol';
  const firstNumber = Number(tnode.parent?.attributes.start ?? 1);
  return (
    <View role="listitem" accessible style={styles.listItem}>
      {isOrdered ? (
        <View
          style={[
            styles.marker,
            { width: size, height: size },
            { backgroundColor: colors.primaryContainer },
          ]}
        >
          <AppText variant="label" color="onPrimaryContainer">
            {firstNumber + renderIndex}
          </AppText>
        </View>
      ) : (
        <View style={[styles.marker, { height: size }]}>
          <View style={[styles.bullet, { backgroundColor: colors.primary }]} />
        </View>
      )}
      <View style={styles.listItemContent}>
        <TNodeChildrenRenderer tnode={tnode} />
      </View>
    </View>
  );
}

function Callout({ tnode }: BlockProps): ReactElement {
  return (
    <Card tone="accent">
      <TNodeChildrenRenderer tnode={tnode} />
    </Card>
  );
}

export const BLOCK_RENDERERS: CustomTagRendererRecord = {
  body: Body,
  ul: List,
  ol: List,
  li: ListItem,
  blockquote: Callout,
};

const styles = StyleSheet.create({
  blocks: { gap: 12 },
  list: { gap: 10 },
  listItem: { flexDirection: 'row', gap: 10 },
  listItemContent: { flex: 1, gap: 8 },
  marker: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  bullet: { width: 7, height: 7, borderRadius: 4, marginHorizontal: 3 },
});
