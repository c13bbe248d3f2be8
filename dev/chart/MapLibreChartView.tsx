export { PlotChartView as default } from '../../src/features/chart/plot/PlotChartView';
