import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../../ui/IconButton';
import { radius, space, useTheme } from '../../../ui/theme';
import type { Paging } from './use-shown-page';

const SIDEWAYS_PT = 12;
const UPRIGHT_PT = 24;
const TURNS_AT_PT = 48;

const slideFrom = (translateX: number) => ({
  animationName: { from: { opacity: 0, transform: [{ translateX }] } },
  animationDuration: 160,
});
const SLIDES = { [-1]: slideFrom(-TURNS_AT_PT), 0: null, 1: slideFrom(TURNS_AT_PT) };

interface PagerProps {
  readonly paging: Paging;
  readonly minHeight: number;
  readonly children: ReactNode;
}

/** Draws only the page in view, since each second draws it again. A swipe turns it, and so does a button. */
export function Pager({ paging, minHeight, children }: PagerProps): ReactElement {
  const { page, index, count } = paging;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [draggedPt, setDraggedPt] = useState(0);
  const [turned, setTurned] = useState<-1 | 0 | 1>(0);
  function turn(by: -1 | 1): void {
    setTurned(by);
    paging.turn(by);
  }
  const swipe = usePanGesture({
    disableReanimated: true,
    enabled: count > 1,
    activeOffsetX: [-SIDEWAYS_PT, SIDEWAYS_PT],
    failOffsetY: [-UPRIGHT_PT, UPRIGHT_PT],
    onUpdate: ({ translationX }) => setDraggedPt(translationX),
    onDeactivate: ({ translationX }) => {
      setDraggedPt(0);
      if (Math.abs(translationX) >= TURNS_AT_PT) turn(translationX < 0 ? 1 : -1);
    },
  });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="pages" collapsable={false} style={[styles.pager, { minHeight }]}>
        <View style={[styles.page, { transform: [{ translateX: draggedPt }] }]}>
          <Animated.View key={page.id} style={[styles.page, SLIDES[turned]]}>
            {children}
          </Animated.View>
        </View>
        <IconButton
          icon={LayoutGrid}
          label={i18n.t('Arrange the pages')}
          style={styles.arrange}
          onPress={() => navigation.navigate('Pages')}
        />
        {count > 1 && (
          <>
            <IconButton
              icon={ChevronRight}
              label={i18n.t('Next page')}
              style={styles.next}
              onPress={() => turn(1)}
            />
            <View
              accessible
              role="img"
              aria-label={i18n.t('Page {number} of {count}', { number: index + 1, count })}
              style={styles.dots}
            >
              {Array.from({ length: count }, (_, i) => (
                <View
                  key={i}
                  style={[styles.dot, { backgroundColor: i === index ? colors.text : colors.separator }]}
                />
              ))}
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, marginHorizontal: -space.md, overflow: 'hidden' },
  page: { flex: 1 },
  arrange: { position: 'absolute', top: 0, left: 0 },
  next: { position: 'absolute', top: 0, right: 0 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
