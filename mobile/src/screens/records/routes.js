import RecordDetailScreen from './RecordDetailScreen';
import RecordFormScreen from './RecordFormScreen';
import RecordListScreen from './RecordListScreen';

export const recordRoutes = {
  Records: RecordListScreen,
  RecordDetail: RecordDetailScreen,
  RecordForm: RecordFormScreen,
};
