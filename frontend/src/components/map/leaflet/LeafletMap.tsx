"use dom";

import "leaflet/dist/leaflet.css";

import type { DOMProps } from "expo/dom";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";

import type { SurfaceProps } from "../surface";
import { createView, type MapView } from "./createView";
import { STYLES } from "./styles";

type Props = SurfaceProps & { dom?: DOMProps };

/** A web view on Android, and part of the page in a browser. */
export default function LeafletMap(props: Props): ReactElement {
  const { label, pins, aim } = props;
  const element = useRef<HTMLDivElement>(null);
  const view = useRef<MapView>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    view.current = createView(element.current!, () => latest());
    return view.current.remove;
  }, []);
  useEffect(() => {
    view.current!.setPins(pins);
  }, [pins]);
  useEffect(() => {
    if (aim) view.current!.moveTo(aim);
  }, [aim]);

  return (
    <>
      <style>{STYLES}</style>
      <div ref={element} role="region" aria-label={label} className="place-map" />
    </>
  );
}
