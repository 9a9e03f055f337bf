import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

function createStructureSharer<Value>() {
  let previousValue: Value | undefined;
  return (value: Value) => (previousValue = replaceEqualDeep(previousValue, value));
}

/** Returns a value equal to `value`, in which every unchanged part keeps its previous reference. */
export function useStructuralSharing<Value>(value: Value): Value {
  const [shareStructure] = useState(createStructureSharer<Value>);
  return useMemo(() => shareStructure(value), [shareStructure, value]);
}
