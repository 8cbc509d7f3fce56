import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { FIGURES } from '../../domain/workforce';
import { GROUP_FIGURES } from './figures';

const WIDE_FROM = 960;
const PHONE_COLUMNS = 5;
const USUAL_SORT = '-tasksCompleted';

/** What the table shows: whose rows, which columns, in what order, matching what. */
const useTable = ({ narrow } = {}) => {
  const wide = useWindowDimensions().width >= WIDE_FROM && !narrow;
  const [by, setBy] = useState('worker');
  const [q, setQ] = useState('');
  const [chosenSort, setSort] = useState(USUAL_SORT);
  const [more, setMore] = useState(false);
  const all = by === 'worker' ? FIGURES : GROUP_FIGURES;
  // Teams have no crew tasks to be ranked by.
  const ranks = ['name', ...all].includes(chosenSort.replace('-', ''));
  const sort = ranks ? chosenSort : USUAL_SORT;
  const half = more ? all.slice(PHONE_COLUMNS) : all.slice(0, PHONE_COLUMNS);
  return {
    wide,
    by,
    setBy,
    q,
    setQ,
    sort,
    setSort,
    more,
    setMore,
    columns: wide ? all : half,
  };
};

export default useTable;
