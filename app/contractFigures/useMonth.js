import { useState } from 'react';
import { useFormat } from '../components';

/** `[month, setMonth]`, starting on this month, or on the nearest one of the contract's term. */
const useMonth = ({ startDate, endDate }) => {
  const today = useFormat().today();
  const [, nearest] = [startDate, today, endDate].sort();
  return useState(nearest.slice(0, 7));
};

export default useMonth;
