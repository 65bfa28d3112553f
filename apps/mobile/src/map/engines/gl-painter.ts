import type { GeoJSONSource, Map as GlMap } from 'maplibre-gl';
import { haveSameLayers } from './maplibre-overlays';
import type { Overlay, OverlayLayer } from './maplibre-overlays';

/** Brings a maplibre-gl map in line with a list of overlays, touching only what changed. */
export class GlPainter {
  private readonly map: GlMap;
  private wanted: readonly Overlay[] = [];
  private painted = new Map<string, Overlay>();
  private styleIsLoaded = false;

  constructor(map: GlMap) {
    this.map = map;
    // A new style has none of the overlays.
    map.on('style.load', () => {
      this.styleIsLoaded = true;
      this.painted = new Map();
      this.paint(this.wanted);
    });
  }

  /** Whether the last frame showed every overlay. */
  get isComplete(): boolean {
    return this.styleIsLoaded && this.wanted.every(({ id }) => this.map.isSourceLoaded(id));
  }

  /** Starts from a clean style, since a diff against the overlays would remove them behind our back. */
  setStyle(style: Parameters<GlMap['setStyle']>[0]): void {
    this.styleIsLoaded = false;
    this.map.setStyle(style, { diff: false });
  }

  paint(overlays: readonly Overlay[]): void {
    this.wanted = overlays;
    if (!this.styleIsLoaded) return;
    const next = new Map(overlays.map((overlay) => [overlay.id, overlay]));
    for (const overlay of this.painted.values()) {
      if (next.has(overlay.id)) continue;
      this.removeLayers(overlay.layers);
      this.map.removeSource(overlay.id);
    }
    let layerAbove: string | undefined;
    for (const overlay of [...overlays].reverse()) {
      this.paintOverlay(overlay, layerAbove);
      layerAbove = overlay.layers[0].id;
    }
    this.painted = next;
  }

  private paintOverlay(overlay: Overlay, layerAbove: string | undefined): void {
    const { id, data, layers } = overlay;
    const before = this.painted.get(id);
    if (!before) this.map.addSource(id, { type: 'geojson', data });
    else if (before.data !== data) void this.map.getSource<GeoJSONSource>(id)?.setData(data);
    if (before && haveSameLayers(before, overlay)) return;
    this.removeLayers(before?.layers ?? []);
    for (const layer of layers) this.map.addLayer(layer, layerAbove);
  }

  private removeLayers(layers: readonly OverlayLayer[]): void {
    for (const { id } of layers) this.map.removeLayer(id);
  }
}
