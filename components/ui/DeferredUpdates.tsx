import {
  createContext,
  useContext,
  useDeferredValue,
  type ReactNode,
} from 'react';

type PartRenderer = (partId: string) => ReactNode;

type DeferredUpdatesProps = {
  /** Returns the content of the `UrgentPart` with `partId`. */
  renderUrgentPart: PartRenderer;
  /** Can lag one render behind, so controlled inputs belong in an `UrgentPart`. */
  children: ReactNode;
};

const PartRendererContext = createContext<PartRenderer | undefined>(undefined);

/**
 * Splits each update in two. The `UrgentPart`s among `children` render at once,
 * and everything else follows in a background render that does not delay their paint.
 */
export function DeferredUpdates({
  renderUrgentPart,
  children,
}: DeferredUpdatesProps) {
  const deferredChildren = useDeferredValue(children);
  return (
    <PartRendererContext value={renderUrgentPart}>
      {deferredChildren}
    </PartRendererContext>
  );
}

export function UrgentPart({ id }: { id: string }) {
  const renderPart = useContext(PartRendererContext);
  return renderPart?.(id);
}
