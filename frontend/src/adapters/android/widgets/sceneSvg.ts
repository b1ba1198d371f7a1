import { opacityOf } from "@/domain/color";
import type { Pictures } from "@/domain/widget/images/picture";
import { progressDash, svgPath, svgPlacement } from "@/domain/widget/path";
import {
  type Color,
  type Face,
  type GradientLayer,
  type Layer,
  type Path,
  type PathLayer,
  type PhotoLayer,
  WIDGET_CORNER,
} from "@/domain/widget/scene";
import { rectanglePath } from "@/domain/widget/shapes";
import { fillSlots, visibleLayers } from "@/domain/widget/slots";

type Attributes = Record<string, string | number | undefined>;

const NAMESPACES = {
  xmlns: "http://www.w3.org/2000/svg",
  "xmlns:xlink": "http://www.w3.org/1999/xlink",
};

/** All of a scene but its text, in SVG 1.1. AndroidSVG loads only pictures that are `data:` URIs. */
export function sceneSvg(face: Face, pictures: Pictures): string {
  const { width, height, background } = face.scene;
  const ground = tag("rect", { width, height, ...paint("fill", background) });
  const layers = visibleLayers(face).map((layer, index) => {
    const art = artOf(layer, `layer${index}`, face, pictures);
    return art && tag("g", { transform: svgPlacement(layer) }, art);
  });
  return tag(
    "svg",
    { ...NAMESPACES, width, height, viewBox: `0 0 ${width} ${height}` },
    clipped("edge", rectanglePath(face.scene, WIDGET_CORNER), ground + layers.join("")),
  );
}

function artOf(layer: Layer, id: string, { slots }: Face, pictures: Pictures): string {
  switch (layer.kind) {
    case "path":
      return shape(layer, layer.progress === undefined ? 1 : Number(slots[layer.progress] ?? 0));
    case "gradient":
      return gradient(layer, id);
    case "photo": {
      const picture = pictures[fillSlots(layer.image, slots)];
      return picture ? photo(layer, id, picture.uri) : "";
    }
    case "text":
      return "";
  }
}

function shape({ path, fill, stroke }: PathLayer, share: number): string {
  return tag("path", {
    d: svgPath(path),
    ...paint("fill", fill),
    ...paint("stroke", share > 0 ? stroke?.color : undefined),
    "stroke-width": stroke?.width,
    "stroke-dasharray": share < 1 ? progressDash(path, share).join(" ") : undefined,
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
  });
}

function gradient({ frame, from, to, stops, clip }: GradientLayer, id: string): string {
  const { width, height } = frame;
  const line = { x1: from.x * width, y1: from.y * height, x2: to.x * width, y2: to.y * height };
  const colors = stops.map(({ at, color }) =>
    tag("stop", { offset: at, "stop-color": color.slice(0, 7), "stop-opacity": opacityOf(color) }),
  );
  return (
    tag("linearGradient", { id, gradientUnits: "userSpaceOnUse", ...line }, colors.join("")) +
    tag("path", { d: svgPath(clip ?? rectanglePath(frame)), fill: `url(#${id})` })
  );
}

function photo({ frame: { width, height }, clip }: PhotoLayer, id: string, uri: string): string {
  const cover = { width, height, preserveAspectRatio: "xMidYMid slice" };
  const image = tag("image", { ...cover, "xlink:href": uri });
  return clip ? clipped(id, clip, image) : image;
}

function clipped(id: string, outline: Path, content: string): string {
  return (
    tag("clipPath", { id }, tag("path", { d: svgPath(outline) })) +
    tag("g", { "clip-path": `url(#${id})` }, content)
  );
}

function paint(part: "fill" | "stroke", color: Color | undefined): Attributes {
  if (!color) return { [part]: "none" };
  return { [part]: color.slice(0, 7), [`${part}-opacity`]: opacityOf(color) };
}

/** Nothing that a person wrote comes here: values are numbers, colours and base64. */
function tag(name: string, attributes: Attributes, content = ""): string {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name} ${given.map(([key, value]) => `${key}="${value}"`).join(" ")}>${content}</${name}>`;
}
