/** Replaces the SVG and CSS files that Metro compiles. */
export default function EmptyComponent() {
  return null;
}
