import 'leaflet/dist/leaflet.css';

import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { Locator } from './Locator';
import { FIXED, LIGHT, SHADOWS } from '@/constants/colors';

const ZOOM = 14;
const PIN_SIZE = 24;
const PIN_HTML = `<div style="box-sizing:border-box;height:100%;border:4px solid ${FIXED.white};border-radius:50%;background:${LIGHT.accent};box-shadow:${SHADOWS.floating}"></div>`;

// Isolated, or Leaflet's layers would rise above whatever lies on the map.
const FRAME = { height: '100%', background: 'none', isolation: 'isolate' };

export const canDrawTiles = () => true;

function LeafletMap({ leaflet, tiles, centre, pin, onPin, label }) {
  const frame = useRef(null);
  const [map, setMap] = useState(null);
  const place = useEffectEvent(({ latlng }) => onPin?.({ lat: latlng.lat, lon: latlng.wrap().lng }));

  useEffect(() => {
    // Leaflet's zoom animation can outlive a map that was removed, and then throws.
    const options = {
      attributionControl: false,
      scrollWheelZoom: false,
      zoomAnimation: false,
      fadeAnimation: false,
      worldCopyJump: true,
    };
    const made = leaflet.map(frame.current, options).on('click', (event) => place(event));
    const sizes = new ResizeObserver(() => made.invalidateSize());
    sizes.observe(frame.current);
    setMap(made);
    return () => {
      sizes.disconnect();
      made.remove();
    };
  }, [leaflet]);

  useEffect(() => void map?.setView([centre.lat, centre.lon], ZOOM, { animate: false }), [map, centre.lat, centre.lon]);

  useEffect(() => {
    // A token can be restricted to our address, which Mapbox reads from the referrer.
    const layer = map && leaflet.tileLayer(tiles, { referrerPolicy: 'origin' }).addTo(map);
    return () => void layer?.remove();
  }, [leaflet, map, tiles]);

  useEffect(() => {
    const icon = leaflet.divIcon({ html: PIN_HTML, className: '', iconSize: [PIN_SIZE, PIN_SIZE] });
    const marker = map && leaflet.marker([pin.lat, pin.lon], { icon, interactive: false, keyboard: false }).addTo(map);
    return () => void marker?.remove();
  }, [leaflet, map, pin.lat, pin.lon]);

  return <div ref={frame} role="group" aria-label={label} style={FRAME} />;
}

/** Leaflet loads only where there are tiles to draw. If it can't, the locator stands in. */
export function TileMap(props) {
  const [{ leaflet, failed }, setLibrary] = useState({});
  useEffect(() => {
    import('leaflet').then(
      (loaded) => setLibrary({ leaflet: loaded.default }),
      () => setLibrary({ failed: true }),
    );
  }, []);
  if (failed) return <Locator {...props} />;
  return leaflet ? <LeafletMap leaflet={leaflet} {...props} /> : null;
}
