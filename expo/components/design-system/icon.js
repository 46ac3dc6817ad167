import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Maximize from 'lucide-react-native/icons/maximize';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from './use-colors.js';

const SHAPES = {
    add: Plus,
    back: ChevronLeft,
    camera: Camera,
    cameraOff: CameraOff,
    car: CarFront,
    caution: TriangleAlert,
    check: Check,
    close: X,
    code: Cpu,
    collapse: ChevronUp,
    compare: Columns3,
    cost: ChartLine,
    damage: Wrench,
    delete: Trash,
    download: Download,
    expand: ChevronDown,
    external: ExternalLink,
    flag: Flag,
    forward: ChevronRight,
    garage: Warehouse,
    home: House,
    info: Info,
    keyboard: Keyboard,
    menu: Menu,
    note: Pencil,
    odometer: Gauge,
    offline: WifiOff,
    pass: CircleCheck,
    photo: Image,
    photoMissing: ImageOff,
    price: Tag,
    question: MessageCircle,
    recent: Clock,
    report: FileText,
    retry: RotateCw,
    scan: ScanBarcode,
    settings: Settings,
    share: Share,
    show: Maximize,
    star: Star,
    torch: Flashlight,
    unknown: CircleDashed,
    walkAround: ClipboardCheck,
    zoom: ZoomIn,
};

export const Icon = memo(function Icon({
    name,
    tone = 'ink',
    size = 20,
    isFilled = false,
}) {
    const Shape = SHAPES[name];
    const color = useColors()[tone];

    return (
        <View aria-hidden>
            <Shape color={color} fill={isFilled ? color : 'none'} size={size} />
        </View>
    );
});
