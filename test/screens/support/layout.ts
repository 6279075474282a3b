import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { Errata, loadYoga } from 'yoga-layout/load';

import { applyStyle } from './yogaStyle';

/** The average glyph width as a fraction of the font size. Jest has no fonts to measure. */
const GLYPH_WIDTH_RATIO = 0.5;
const TOLERANCE_POINTS = 2;

/** React Native enables all of Yoga's deviations from CSS, and its text does not shrink by default. */
const NATIVE_RULES = { errata: Errata.All, textFlexShrink: 0 };
const CSS_RULES = { errata: Errata.None, textFlexShrink: 1 };

const yogaPromise = loadYoga();

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');
}

function measureText(text, { fontSize = 14, lineHeight = fontSize * 1.2 }, maxWidth, maxLines) {
  const textWidth = text.length * fontSize * GLYPH_WIDTH_RATIO;
  if (!(textWidth > maxWidth)) return { width: textWidth, height: lineHeight };
  const lineCount = Math.min(Math.ceil(textWidth / Math.max(maxWidth, 1)), maxLines || Infinity);
  return { width: maxWidth, height: lineCount * lineHeight };
}

/** Adds the styles that React Native's ScrollView applies and its Jest mock omits. */
function expandScrollView({ props, children }) {
  const flexDirection = props.horizontal ? 'row' : 'column';
  const content = {
    ...children.at(-1),
    props: { style: [{ flexDirection }, props.contentContainerStyle] },
  };
  const style = [{ flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' }, props.style];
  return { type: 'View', props: { ...props, style }, children: [content] };
}

/** Lays out the rendered app in the current window. Returns one frame per view, in tree order. */
async function computeFrames(rules = NATIVE_RULES) {
  const yoga = await yogaPromise;
  const config = yoga.Config.create();
  config.setErrata(rules.errata);

  function buildTree(source, parentStyle) {
    const element = source.type === 'RCTScrollView' ? expandScrollView(source) : source;
    const style = StyleSheet.flatten(element.props.style) ?? {};
    const node = yoga.Node.create(config);
    const isText = element.type === 'Text' || element.type === 'TextInput';
    if (isText) {
      if (parentStyle.flexDirection === 'row') node.setFlexShrink(rules.textFlexShrink);
      node.setMeasureFunc((maxWidth) =>
        measureText(getText(element), style, maxWidth, element.props.numberOfLines)
      );
    }
    applyStyle(node, style);
    const children = isText ? [] : (element.children ?? []).map((child) => buildTree(child, style));
    children.forEach((child, index) => node.insertChild(child.node, index));
    return { element, node, children };
  }

  function collectFrames({ element, node, children }, parentFrame) {
    const { left, top, width, height } = node.getComputedLayout();
    const name =
      element.props.accessibilityLabel ?? element.props['aria-label'] ?? getText(element);
    const frame = { element, name, x: parentFrame.x + left, y: parentFrame.y + top, width, height };
    return [frame, ...children.flatMap((child) => collectFrames(child, frame))];
  }

  const root = buildTree({ type: 'View', props: {}, children: [screen.toJSON()].flat() }, {});
  const { width, height } = Dimensions.get('window');
  root.node.calculateLayout(width, height);
  const frames = collectFrames(root, { x: 0, y: 0 });
  root.node.freeRecursive();
  return frames;
}

export async function findFrame(name: string) {
  const frame = (await computeFrames()).findLast((candidate) => candidate.name === name);
  if (!frame) throw new Error(`No view has the label or text "${name}".`);
  return { ...frame, bottom: frame.y + frame.height };
}

/** Describes each view whose size under React Native's rules differs from its size under CSS. */
export async function findLayoutDeviations() {
  const nativeFrames = await computeFrames(NATIVE_RULES);
  const cssFrames = await computeFrames(CSS_RULES);
  return nativeFrames.flatMap((native, index) => {
    const css = cssFrames[index];
    const deviation = Math.abs(native.width - css.width) + Math.abs(native.height - css.height);
    return deviation > TOLERANCE_POINTS
      ? `${native.element.type} "${native.name.slice(0, 40)}": ${native.width}x${native.height} on a phone, ${css.width}x${css.height} in CSS`
      : [];
  });
}
