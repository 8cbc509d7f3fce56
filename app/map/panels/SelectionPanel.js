import ContainerPanel from './ContainerPanel';
import { FacilityPanel, PointPanel, ZonePanel } from './placePanels';
import VehiclePanel from './VehiclePanel';
import { RoutePanel, TaskPanel, WorkerPanel } from './workPanels';

const PANELS = {
  container: ContainerPanel,
  vehicle: VehiclePanel,
  facility: FacilityPanel,
  task: TaskPanel,
  worker: WorkerPanel,
  route: RoutePanel,
  zone: ZonePanel,
  point: PointPanel,
};

const SelectionPanel = ({ kind, ...props }) => {
  const Chosen = PANELS[kind];
  return <Chosen {...props} />;
};

export default SelectionPanel;
