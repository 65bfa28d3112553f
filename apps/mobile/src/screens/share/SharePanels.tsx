import { i18n } from '@bike/messages/i18n';
import type { ReactElement, ReactNode } from 'react';
import { MapLayout } from '../../ui/MapLayout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { Panel, Share } from './panel';
import { usePicturePanel } from './picture/use-picture-panel';
import { useFilePanel } from './use-file-panel';
import { useLinkPanel } from './use-link-panel';
import { usePagePanel } from './use-page-panel';

export const PREVIEW_SHARE = 0.4;

const wayOptions = () =>
  [
    { value: 'picture', label: i18n.t('Picture') },
    { value: 'link', label: i18n.t('Link') },
    { value: 'page', label: i18n.t({ id: 'Page (web page)', message: 'Page' }) },
    { value: 'file', label: i18n.t('File') },
  ] as const;
export type Way = ReturnType<typeof wayOptions>[number]['value'];

interface SharePanelsProps {
  share: Share;
  way: Way;
  onWay: (way: Way) => void;
  /** The choices that all ways have in common. */
  children: ReactNode;
}

export function SharePanels({ share, way, onWay, children }: SharePanelsProps): ReactElement {
  const panels: Record<Way, Panel> = {
    picture: usePicturePanel(share),
    link: useLinkPanel(share),
    page: usePagePanel(share),
    file: useFilePanel(share),
  };
  const { preview, options, footer } = panels[way];
  return (
    <MapLayout map={preview} mapShare={PREVIEW_SHARE} footer={footer}>
      <SegmentedControl label={i18n.t('Share as')} options={wayOptions()} value={way} onChange={onWay} />
      {options}
      {children}
    </MapLayout>
  );
}
