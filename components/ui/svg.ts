export {
  Circle,
  Path,
  Polygon,
  Polyline,
  Rect,
  Svg,
  Text,
} from "react-native-svg";
