import { useState } from 'react';
import { gapToLine } from '../../domain/viewport';
import { roundPoint } from '../map/shapes';

/** The place in the list at which a point joins the edge nearest to it. */
const nearestEdge = (corners, point) => {
  const gaps = corners.map((corner, at) =>
    gapToLine(point, [corner, corners[(at + 1) % corners.length]], 0),
  );
  return gaps.indexOf(Math.min(...gaps)) + 1;
};

/**
 * Edits a list of corners, with undo. A new outline grows in the order of its taps;
 * one that was `finished` takes a new corner into its nearest edge.
 */
const useOutline = ({ value, onChange, finished }) => {
  const [past, setPast] = useState([]);
  const [chosen, setChosen] = useState(null);
  const [dragged, setDragged] = useState(null);
  const [restarted, setRestarted] = useState(false);

  const commit = next => {
    setPast([...past, { value, restarted }]);
    setChosen(null);
    onChange(next);
  };
  const insert = (at, point) =>
    commit([...value.slice(0, at), roundPoint(point), ...value.slice(at)]);
  const moved = (at, point) =>
    value.map((corner, index) => (index === at ? roundPoint(point) : corner));
  const reshaping = finished && !restarted && value.length >= 3;

  return {
    corners: dragged ?? value,
    settled: value,
    chosen,
    insert,
    canUndo: past.length > 0,
    choose: at => setChosen(at === chosen ? null : at),
    add: point =>
      insert(reshaping ? nearestEdge(value, point) : value.length, point),
    drag: (at, point, ended) => {
      setDragged(ended ? null : moved(at, point));
      if (ended) commit(moved(at, point));
    },
    removeChosen: () => commit(value.filter((corner, at) => at !== chosen)),
    restart: () => {
      setRestarted(true);
      commit([]);
    },
    undo: () => {
      setPast(past.slice(0, -1));
      setChosen(null);
      setRestarted(past.at(-1).restarted);
      onChange(past.at(-1).value);
    },
  };
};

export default useOutline;
