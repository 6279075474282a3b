import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const EDGES_BY_SUFFIX = {
  '': Edge.All,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
};

/** Converts a style keyword such as "flex-start" to the name of a Yoga constant, "FlexStart". */
const getConstantName = (keyword: string) =>
  keyword.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());

const SETTERS = {
  alignContent: (node, value) => node.setAlignContent(Align[getConstantName(value)]),
  alignItems: (node, value) => node.setAlignItems(Align[getConstantName(value)]),
  alignSelf: (node, value) => node.setAlignSelf(Align[getConstantName(value)]),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  bottom: (node, value) => node.setPosition(Edge.Bottom, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  display: (node, value) => node.setDisplay(Display[getConstantName(value)]),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexDirection: (node, value) => node.setFlexDirection(FlexDirection[getConstantName(value)]),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexWrap: (node, value) => node.setFlexWrap(Wrap[getConstantName(value)] ?? Wrap.NoWrap),
  gap: (node, value) => node.setGap(Gutter.All, value),
  height: (node, value) => node.setHeight(value),
  inset: (node, value) => node.setPosition(Edge.All, value),
  justifyContent: (node, value) => node.setJustifyContent(Justify[getConstantName(value)]),
  left: (node, value) => node.setPosition(Edge.Left, value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  overflow: (node, value) => node.setOverflow(Overflow[getConstantName(value)]),
  position: (node, value) => node.setPositionType(PositionType[getConstantName(value)]),
  right: (node, value) => node.setPosition(Edge.Right, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  top: (node, value) => node.setPosition(Edge.Top, value),
  width: (node, value) => node.setWidth(value),
};

for (const [suffix, edge] of Object.entries(EDGES_BY_SUFFIX)) {
  SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
}

/** Copies the layout properties of a flattened React Native `style` to a Yoga `node`. */
export function applyStyle(node, style) {
  for (const [property, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) SETTERS[property]?.(node, value);
  }
}
